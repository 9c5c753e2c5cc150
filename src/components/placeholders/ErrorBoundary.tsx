import { t } from "@lingui/core/macro";
import { Component, type PropsWithChildren } from "react";

import { CircleAlertIcon } from "@/components/ui/icons";

import { StateView } from "./StateView";

interface ErrorBoundaryProps extends PropsWithChildren {
  /** Clears whatever state could make the next render throw again. */
  onReset(): void;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  handleReset = () => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <StateView
        isError
        icon={CircleAlertIcon}
        title={t`Something went wrong`}
        message={t`Your drafts, reminders and settings are kept.`}
        actions={[{ label: t`Go to Home`, onPress: this.handleReset }]}
      />
    );
  }
}
