import { Button, type ButtonProps } from "@/components/ui/Button";

import { useAppNavigation } from "../navigation/stack";

export function BrowseToolsButton({ variant }: Pick<ButtonProps, "variant">) {
  const navigation = useAppNavigation();
  const openHome = () => navigation.popTo("Tabs", { screen: "Home" });
  return <Button label="Browse tools" variant={variant} onPress={openHome} />;
}
