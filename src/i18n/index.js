import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import en from "./locales/en.json";

const resources = { en: { translation: en } };

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng:
    getLocales()
      .map(({ languageCode }) => languageCode)
      .find((code) => code in resources) ?? "en",
  fallbackLng: "en",
  // React escapes text by itself.
  interpolation: { escapeValue: false },
});

export default i18n;
