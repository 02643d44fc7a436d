import { useRoute } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { use, type ComponentType, type ReactNode } from "react";
import { AwaitingApprovalScreen } from "../components/auth/awaiting-approval-screen";
import { ScreenBoundary } from "../components/common/screen-boundary";
import { UserContext } from "../hooks/session/use-user";
import { mayOpen, stackedScreensFor } from "./areas";
import { screens, type ScreenName } from "./screens";

const Stack = createNativeStackNavigator();

function Routed(): ReactNode {
  const { name, params } = useRoute();
  const user = use(UserContext);
  // Only a tab's first screen is there for someone who may not open it.
  const Component = mayOpen(name as ScreenName, user)
    ? (screens[name as ScreenName].Component as ComponentType)
    : AwaitingApprovalScreen;
  return (
    <ScreenBoundary>
      <Component {...params} />
    </ScreenBoundary>
  );
}

// Another record opens as another screen, while a double tap opens one.
function identityOf({ params }: { params?: { id?: string; outboxId?: string } }): string | undefined {
  return params?.outboxId ?? params?.id;
}

export function ScreenStack({ root }: { root: ScreenName }): ReactNode {
  const user = use(UserContext);
  return (
    <Stack.Navigator initialRouteName={root} screenOptions={{ headerShown: false }}>
      <Stack.Screen name={root} component={Routed} />
      {stackedScreensFor(user).map((name) => (
        <Stack.Screen key={name} name={name} component={Routed} getId={identityOf} />
      ))}
    </Stack.Navigator>
  );
}
