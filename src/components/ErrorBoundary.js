import { Component } from "react";
import Failure from "./Failure.js";

export default class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <Failure
        cause="crash"
        detail={error.message}
        onRetry={() => this.setState({ error: null })}
        onBack={this.props.onBack}
      />
    );
  }
}
