import { Component } from "react";
import RecoveryScreen from "./RecoveryScreen";

/** Shows the recovery screen after a render error. The outbox and the composers live outside React. */
export default class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    this.props.onCrash(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <RecoveryScreen onContinue={() => this.setState({ hasCrashed: false })} />
    );
  }
}
