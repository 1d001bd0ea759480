import ErrorBoundary from "../components/ErrorBoundary.js";

/** A crash takes down one screen only, so the screens beneath it keep what was typed. */
export default function guardScreen({ navigation, children }) {
  return (
    <ErrorBoundary onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
      {children}
    </ErrorBoundary>
  );
}
