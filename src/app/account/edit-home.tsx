import { isEqual } from "es-toolkit";
import { useState } from "react";

import { getHomePoint } from "@domain/members/account";
import { memberCommands } from "@domain/members/commands";

import { HOME_ADDRESS_FIELD_PROPS } from "@/components/account/fieldProps";
import { HomeLocation } from "@/components/account/HomeLocation";
import { Banner } from "@/components/ui/Banner";
import { FormField } from "@/components/ui/FormField";
import { useHomeLocation } from "@/hooks/account/useHomeLocation";
import { useAdapters } from "@/hooks/useAdapters";
import { useCommand } from "@/hooks/useCommand";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { showToast } from "@/utils/toast";

import { EditForm } from "./EditForm";

export function EditHomeScreen() {
  const adapters = useAdapters();
  const { member, account } = useCurrentMember();
  const updateHome = useCommand("updateHome");
  const savedPin = getHomePoint(account);
  const savedArea = { ...savedPin, zip: member.zip, city: account.city, state: account.state };
  const { area, pin, setPin, locateAddress } = useHomeLocation(savedArea, savedPin);
  const [isAddressLocated, setIsAddressLocated] = useState(true);

  const { control, submit, isSubmitting, isDirty, submitError } = useSchemaForm({
    schema: memberCommands.locateAddress.input,
    defaultValues: { homeAddress: account.homeAddress },
    async onSubmit({ homeAddress }) {
      if (isAddressLocated) {
        await updateHome.mutateAsync({ homeAddress, home: pin });
        showToast("Home saved");
      } else {
        await locateAddress(homeAddress);
        setIsAddressLocated(true);
      }
    },
  });

  return (
    <EditForm
      action={{
        label: isAddressLocated ? "Save" : "Find address",
        onPress: submit,
        isLoading: isSubmitting,
      }}
      error={submitError}
      hasChanges={isDirty || !isAddressLocated || !isEqual(pin, savedPin)}
      isSaved={updateHome.isSuccess}
    >
      <FormField
        {...HOME_ADDRESS_FIELD_PROPS}
        control={control}
        name="homeAddress"
        returnKeyType="done"
        onChangeText={() => setIsAddressLocated(false)}
        onSubmitEditing={isAddressLocated ? undefined : submit}
      />
      {isAddressLocated && area && (
        <HomeLocation adapters={adapters} area={area} pin={pin} onPinChange={setPin} />
      )}
      <Banner message="If you move, your tools move too, except those with a pickup pin that you placed yourself." />
    </EditForm>
  );
}
