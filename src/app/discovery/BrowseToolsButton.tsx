import { Button } from "@/components/ui/Button";

import { useAppNavigation } from "../navigation/stack";

export function BrowseToolsButton() {
  const navigation = useAppNavigation();
  return (
    <Button label="Browse tools" onPress={() => navigation.popTo("Tabs", { screen: "Home" })} />
  );
}
