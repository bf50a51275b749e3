import { NavigationContainer, useNavigation } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { render, screen, userEvent } from "@testing-library/react-native";

import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useDiscardGuard } from "@/hooks/forms/use-discard-guard";

const Stack = createNativeStackNavigator();

function EditorScreen({ isDirty }: { isDirty: boolean }) {
  const navigation = useNavigation();
  const { discardSheet, allowLeave } = useDiscardGuard(isDirty);
  function saveForm() {
    allowLeave();
    navigation.goBack();
  }
  return (
    <Screen
      scroll
      header={<StackHeader title="Editor" />}
      footer={<Button label="Save" onPress={saveForm} />}
    >
      {discardSheet}
    </Screen>
  );
}

test.each([
  { name: "a clean form leaves at once", isDirty: false, buttons: ["Back"], expectedCount: 0 },
  {
    name: "Keep editing stays",
    isDirty: true,
    buttons: ["Back", "Keep editing"],
    expectedCount: 1,
  },
  { name: "Discard leaves", isDirty: true, buttons: ["Back", "Discard"], expectedCount: 0 },
  { name: "a saved form leaves at once", isDirty: true, buttons: ["Save"], expectedCount: 0 },
])("$name", async ({ isDirty, buttons, expectedCount }) => {
  render(
    <NavigationContainer initialState={{ routes: [{ name: "List" }, { name: "Editor" }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List">{() => null}</Stack.Screen>
        <Stack.Screen name="Editor">{() => <EditorScreen isDirty={isDirty} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );

  for (const name of buttons) await userEvent.press(await screen.findByRole("button", { name }));

  expect(screen.queryAllByText("Editor")).toHaveLength(expectedCount);
});
