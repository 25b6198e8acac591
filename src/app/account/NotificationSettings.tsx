import { xor } from "es-toolkit";

import { noticeCategorySchema, type NoticeCategory } from "@domain/notices/notice";

import { RowGroup } from "@/components/account/RowGroup";
import { Section } from "@/components/ui/Section";
import { ToggleRow } from "@/components/ui/ToggleRow";
import { usePreferences } from "@/hooks/usePreferences";

import { PushDisabledBanner } from "../chat/PushPermissionPrompt";

const CATEGORY_TEXTS: Record<NoticeCategory, { label: string; description: string }> = {
  loans: { label: "Loans", description: "Requests, approvals and handoffs" },
  reminders: { label: "Reminders", description: "Pickups, due dates and late tools" },
  messages: { label: "Messages", description: "New chat messages" },
  sos: { label: "Neighbor SOS", description: "Neighbors nearby who need a hand" },
  alerts: { label: "Saved tools and searches", description: "A tool you want turns up" },
  community: { label: "Community", description: "Someone you invited joins" },
};

export function NotificationSettings() {
  const { preferences, updatePreferences } = usePreferences();
  const { mutedCategories } = preferences;

  return (
    <Section title="Notifications">
      <PushDisabledBanner />
      <RowGroup>
        {noticeCategorySchema.options.map((category) => (
          <ToggleRow
            key={category}
            {...CATEGORY_TEXTS[category]}
            role="switch"
            isChecked={!mutedCategories.includes(category)}
            onChange={() =>
              updatePreferences({ mutedCategories: xor(mutedCategories, [category]) })
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
