import { RowGroup } from "@/components/account/RowGroup";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconCircle } from "@/components/ui/IconCircle";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { useSignOut } from "@/hooks/account/useSignOut";
import { useAuthState } from "@/hooks/useCurrentMember";

import { SupportRow } from "../account/SupportRow";
import type { ScreenProps } from "../navigation/stack";

/** For a suspended member, or one who deleted their account on another phone. */
export function InactiveScreen({ navigation }: ScreenProps<"Inactive">) {
  const authState = useAuthState();
  const { signOut, isSigningOut } = useSignOut();
  const isDeleted = authState.status === "inactive" && authState.member.status === "deleted";
  const footer = (
    <Button label="Sign out" variant="outline" isLoading={isSigningOut} onPress={signOut} />
  );

  if (isDeleted) {
    return (
      <Screen footer={footer} contentClassName="justify-center p-4">
        <EmptyState
          illustration="noTools"
          title="This account was deleted"
          message="Sign out to clear it from this phone. You're welcome back anytime."
        />
      </Screen>
    );
  }

  return (
    <Screen footer={footer} contentClassName="px-4 pb-4">
      <EmptyState
        illustration="error"
        title="Your account is suspended"
        message="You can't lend, borrow or send messages for now. If this is a mistake, or a tool needs to be returned, write to us."
      />
      <RowGroup>
        <SupportRow />
        <ListRow
          title="Terms of Use"
          leading={<IconCircle icon="document-text-outline" />}
          onPress={() => navigation.navigate("Terms")}
        />
        <ListRow
          title="Delete account"
          leading={<IconCircle icon="trash-outline" tone="danger" />}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </RowGroup>
    </Screen>
  );
}
