import { Component, type PropsWithChildren, type ReactNode } from "react";
import { Loaded } from "./loaded";
import { Screen } from "./screen";

interface State {
  error: Error | null;
}

/** Keeps a fault in one screen from blanking the whole app. */
export class ScreenBoundary extends Component<PropsWithChildren, State> {
  state: State = { error: null };

  static getDerivedStateFromError(error: Error): State {
    return { error };
  }

  render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <Screen title="Waidkreis">
        <Loaded read={{ data: undefined, error, refetch: async () => this.setState({ error: null }) }}>
          {() => null}
        </Loaded>
      </Screen>
    );
  }
}
