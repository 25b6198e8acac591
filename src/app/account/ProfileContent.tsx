import type { PropsWithChildren } from "react";

import type { Member } from "@domain/members/member";

import { ProfileHeader } from "@/components/account/ProfileHeader";
import { TrustSummary } from "@/components/loans/TrustSummary";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";

import { useAppNavigation } from "../navigation/stack";
import { ProfileReviews } from "./ProfileReviews";
import { ProfileTools } from "./ProfileTools";

interface ProfileContentProps extends PropsWithChildren {
  member: Member;
  areToolsHidden?: boolean;
}

/** A member's profile. `children` are the viewer's actions, shown beneath the name. */
export function ProfileContent({ member, areToolsHidden = false, children }: ProfileContentProps) {
  const navigation = useAppNavigation();
  const openReviews = () => navigation.push("MemberReviews", { memberId: member.id });

  return (
    <Screen>
      <ProfileHeader member={member} onPressRating={openReviews} />
      {children}
      <TrustSummary member={member} />
      {!areToolsHidden && (
        <Section title="Listed tools">
          <ProfileTools memberId={member.id} />
        </Section>
      )}
      <Section title="Reviews">
        <ProfileReviews member={member} onSeeAll={openReviews} />
      </Section>
    </Screen>
  );
}
