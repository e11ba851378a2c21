import { hide as hideSplashScreen } from "expo-splash-screen";
import { Component, type ReactNode } from "react";
import { FailureScreen } from "@/components/root/FailureScreen";
import { translate } from "@/i18n/translate";

interface CrashBoundaryState {
  error: Error | null;
}

/** Replaces the interface after a render error. The recorder runs outside React and continues. */
export class CrashBoundary extends Component<{ children: ReactNode }, CrashBoundaryState> {
  state: CrashBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): CrashBoundaryState {
    return { error };
  }

  componentDidCatch(): void {
    hideSplashScreen();
  }

  render(): ReactNode {
    if (!this.state.error) {
      return this.props.children;
    }
    return (
      <FailureScreen
        error={this.state.error}
        message={translate("root.crash.message")}
        onRetry={() => this.setState({ error: null })}
        title={translate("root.crash.title")}
      />
    );
  }
}
