import { render, screen } from "@testing-library/react-native";
import { createRef } from "react";

import { InviteCard } from "@/components/neighbors/InviteCard";

test("the invite card labels its QR code, and spells out its code for screen readers", () => {
  render(
    <InviteCard
      ref={createRef()}
      inviterName="Ana"
      inviteCode="ABCD2345"
      installUrl="https://example.com/get"
    />,
  );

  expect(screen.getByLabelText("QR code to get the app")).toBeOnTheScreen();
  expect(screen.getByLabelText("Invite code A B C D 2 3 4 5")).toBeOnTheScreen();
});
