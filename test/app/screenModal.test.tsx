import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render, screen } from "@testing-library/react-native";
import { noop } from "es-toolkit";
import { Modal } from "react-native";

import { ScreenModal } from "@/components/ui/ScreenModal";

const Stack = createNativeStackNavigator();

test("a modal hides when another screen opens", () => {
  const navigation = createNavigationContainerRef();
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Garage">
          {() => <ScreenModal title="Menu" onClose={noop} />}
        </Stack.Screen>
        <Stack.Screen name="Chat">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(1);

  act(() => navigation.navigate("Chat"));

  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
});
