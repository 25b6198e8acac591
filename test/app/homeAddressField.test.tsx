import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { HOME_ADDRESS_FIELD_PROPS } from "@/components/account/fieldProps";
import { TextField } from "@/components/ui/TextField";

const FULL_ADDRESS_HINTS = { android: "postal-address", ios: "street-address" };

test("the home address field requests autofill of the full address", () => {
  render(<TextField {...HOME_ADDRESS_FIELD_PROPS} />);

  expect(screen.getByLabelText("Home address")).toHaveProp(
    "autoComplete",
    FULL_ADDRESS_HINTS[Platform.OS],
  );
});
