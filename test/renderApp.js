import { act, fireEvent, render, screen } from "@testing-library/react-native";
import App from "../src/App.js";
import { createPhoneStorage } from "./standIns/phoneStorage.js";
import { createTestServices } from "./standIns/services.js";

/** A phone on which onboarding is done, with these settings. */
export async function phoneWith(settings) {
  const storage = createPhoneStorage();
  await (await storage.reopen()).saveSettings({ onboarded: true, ...settings });
  return storage;
}

const settle = () => act(() => jest.advanceTimersByTimeAsync(200));

/** Starts the whole app on real SQLite files. Needs Jest's fake timers. */
export async function launch(storage, bundle, standIns) {
  await storage.quitApp();
  const services = { ...createTestServices(storage, bundle), ...standIns };
  render(<App services={services} />);
  await settle();
  return services;
}

export const button = (name) => screen.queryByRole("button", { name });

export async function press(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export async function enter(label, value, event = "changeText") {
  fireEvent(screen.getAllByLabelText(label).at(-1), event, value);
  await settle();
}
