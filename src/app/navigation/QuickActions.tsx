import { useState } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IconCircle } from "@/components/ui/IconCircle";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { Touchable } from "@/components/ui/Touchable";

import { useAppNavigation } from "./stack";

const ACTIONS = [
  {
    route: "ToolEditor",
    icon: "camera",
    tone: "success",
    title: "Add tool",
    subtitle: "One photo is all it takes",
  },
  {
    route: "Sos",
    icon: "megaphone",
    tone: "warning",
    title: "Neighbor SOS",
    subtitle: "Ask everyone nearby for a hand",
  },
  {
    route: "Invite",
    icon: "person-add",
    tone: "info",
    title: "Invite",
    subtitle: "More neighbors, more tools",
  },
] as const;

/** The tab bar's center button and the sheet that it opens. */
export function QuickActions() {
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label="Quick actions"
        onPress={() => setIsOpen(true)}
        className="absolute top-1.5 size-[52px] items-center justify-center self-center rounded-full bg-primary"
      >
        <Icon name="add" size={30} color="on-primary" />
      </Touchable>
      <Sheet isVisible={isOpen} title="Quick actions" onClose={() => setIsOpen(false)}>
        <View>
          {ACTIONS.map(({ route, icon, tone, title, subtitle }) => (
            <ListRow
              key={route}
              title={title}
              subtitle={subtitle}
              leading={<IconCircle icon={icon} tone={tone} />}
              onPress={() => {
                setIsOpen(false);
                navigation.navigate(route);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
