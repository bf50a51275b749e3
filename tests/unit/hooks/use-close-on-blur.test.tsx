import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render } from "@testing-library/react-native";

import { Sheet } from "@/components/ui/Sheet";
import "@/lib/i18n";

const Stack = createNativeStackNavigator();

test.each([
  [true, 1],
  [false, 0],
])("opening a screen over a sheet with visible %s calls onClose %i times", (visible, callCount) => {
  const onClose = jest.fn();
  const navigation = createNavigationContainerRef<{ Second: undefined }>();
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="First">
          {() => <Sheet visible={visible} onClose={onClose} />}
        </Stack.Screen>
        <Stack.Screen name="Second">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );

  act(() => navigation.navigate("Second"));

  expect(onClose).toHaveBeenCalledTimes(callCount);
});
