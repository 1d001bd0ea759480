import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import ErrorBoundary from "./components/ErrorBoundary.js";
import Questions from "./components/Questions.js";
import Toast from "./components/Toast.js";
import "./i18n/index.js";
import Screens from "./navigation/Screens.js";
import Startup from "./screens/startup/Startup.js";
import StoreProvider from "./store/StoreProvider.js";
import ThemeProvider from "./theme/ThemeProvider.js";

export default function App({ services }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StoreProvider services={services}>
        <ThemeProvider>
          <ErrorBoundary>
            <Startup>
              <Screens />
              <Questions />
              <Toast />
            </Startup>
          </ErrorBoundary>
        </ThemeProvider>
      </StoreProvider>
    </SafeAreaProvider>
  );
}
