import { View } from "react-native";

import { EmptySection } from "@/components/account/EmptySection";
import { ToolCard } from "@/components/tools/ToolCard";
import { useToolColumnCount } from "@/components/tools/ToolGrid";
import { Button } from "@/components/ui/Button";
import { QueryFallback } from "@/components/ui/QueryFallback";
import { useMemberTools } from "@/hooks/tools/useTools";
import { useCurrentMember } from "@/hooks/useCurrentMember";

import { useAppNavigation } from "../navigation/stack";

const PREVIEW_COUNT = 6;

export function ProfileTools({ memberId }: { memberId: string }) {
  const navigation = useAppNavigation();
  const isOwnProfile = useCurrentMember().member.id === memberId;
  const widthClass = useToolColumnCount() === 1 ? "w-full" : "w-1/2";
  const query = useMemberTools(memberId);
  const { data: tools } = query;

  if (!tools) return <QueryFallback query={query} skeleton="grid" />;
  if (tools.length === 0) {
    return (
      <EmptySection illustration="garage" message="No tools listed right now.">
        {isOwnProfile && (
          <Button
            label="List a tool"
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate("ToolEditor")}
          />
        )}
      </EmptySection>
    );
  }

  return (
    <>
      <View className="-m-1.5 flex-row flex-wrap">
        {tools.slice(0, PREVIEW_COUNT).map((tool) => (
          <View key={tool.id} className={`p-1.5 ${widthClass}`}>
            <ToolCard
              tool={tool}
              isOwnerHidden
              onPress={() => navigation.push("ToolDetail", { toolId: tool.id })}
            />
          </View>
        ))}
      </View>
      {tools.length > PREVIEW_COUNT && (
        <Button
          label="See all tools"
          variant="outline"
          size="small"
          onPress={() => navigation.push("MemberTools", { memberId })}
        />
      )}
    </>
  );
}
