import { Component } from "react";
import { logError } from "../../stores/errorLogStore";
import FailureView from "./FailureView";

/** Replaces a subtree that threw while rendering. */
export default class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error) {
    logError("render", error);
  }

  retryRender = () => {
    this.setState({ hasFailed: false });
  };

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <FailureView
        title="Something went wrong"
        message="Your saved notes are safe on this phone."
        onRetry={this.retryRender}
      />
    );
  }
}
