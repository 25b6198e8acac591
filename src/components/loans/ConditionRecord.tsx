import { difference } from "es-toolkit";
import { View } from "react-native";

import { formatInTimeZone } from "@domain/common/dates";
import {
  getPartyLabel,
  handoffStageSchema,
  type HandoffStage,
  type Loan,
} from "@domain/loans/loan";

import { PhotoStrip } from "../photos/PhotoStrip";
import { Banner } from "../ui/Banner";
import { Card } from "../ui/Card";
import { Pill } from "../ui/Pill";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";

const STAGE_LABELS = { pickup: "Pickup", return: "Return" };
/** By the number of photos across the card. */
const PHOTO_HEIGHT_CLASSES: Record<number, string> = { 1: "h-56", 2: "h-32", 4: "h-20" };

interface ConditionRecordProps {
  loan: Loan;
  viewerId: string;
}

type StageProps = ConditionRecordProps & { stage: HandoffStage };

function formatRecordTime(instant: Date, loan: Loan): string {
  return formatInTimeZone(instant, loan.timeZone, "MMM d, h:mm a");
}

function MissingParts({ parts }: { parts: string[] }) {
  if (parts.length === 0) return null;
  return (
    <Text variant="label" color="danger">
      Missing: {parts.join(", ")}
    </Text>
  );
}

function StagePhotos({ loan, viewerId, stage }: StageProps) {
  const record = loan[`${stage}Record`];
  if (!record) return null;
  const urls = loan[`${stage}Photos`];
  const isConfirmed = loan[`${stage}ConfirmedBy`].length === loan.participantIds.length;
  const columnCount = (loan.returnRecord ? 2 : 1) * Math.min(urls.length, 2);

  return (
    <View className="flex-1 gap-2">
      <Text variant="label">{STAGE_LABELS[stage]}</Text>
      <PhotoStrip
        urls={urls}
        label={`${STAGE_LABELS[stage]} photo`}
        photoClassName={`grow basis-2/5 ${PHOTO_HEIGHT_CLASSES[columnCount]}`}
        isFullSize={columnCount === 1 && !isConfirmed}
      />
      <View accessible>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {getPartyLabel(loan, record.recordedBy, viewerId)}
        </Text>
        <Text variant="caption" color="muted">
          {formatRecordTime(record.recordedAt, loan)}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {isConfirmed ? (
          <Pill label="Confirmed" tone="success" icon="checkmark-done" />
        ) : (
          <Pill label="Unconfirmed" />
        )}
        {record.hasProblem && <Pill label="Problem" tone="warning" icon="warning-outline" />}
      </View>
    </View>
  );
}

function StageNotes({ loan, stage }: StageProps) {
  const record = loan[`${stage}Record`];
  const note = loan[`${stage}Note`];
  if (!record || (note === "" && loan.toolParts.length === 0)) return null;
  const presentParts = difference(loan.toolParts, record.missingParts);

  return (
    <View className="gap-1 border-t border-border pt-3">
      <Text variant="label">At {stage}</Text>
      {note !== "" && <Text variant="small">{note}</Text>}
      {presentParts.length > 0 && (
        <Text variant="small" color="muted">
          Checked: {presentParts.join(", ")}
        </Text>
      )}
      <MissingParts parts={record.missingParts} />
    </View>
  );
}

function StageObjection({ loan, viewerId, stage }: StageProps) {
  const objection = loan[`${stage}Record`]?.objection;
  if (!objection) return null;
  const author = getPartyLabel(loan, objection.authorId, viewerId);

  return (
    <Banner
      tone="warning"
      icon="warning"
      title={`${author} noted a problem at ${stage}`}
      message={objection.note}
    >
      <MissingParts parts={objection.missingParts} />
      {objection.photoUrls.length > 0 && (
        <PhotoStrip urls={objection.photoUrls} label={`${STAGE_LABELS[stage]} problem photo`} />
      )}
      <Text variant="caption">{formatRecordTime(objection.createdAt, loan)}</Text>
    </Banner>
  );
}

/** The pickup record beside the return record. Renders nothing before the first photos. */
export function ConditionRecord(props: ConditionRecordProps) {
  if (!props.loan.pickupRecord) return null;
  const stages = handoffStageSchema.options;

  return (
    <Section title="Condition">
      <Card>
        <View className="flex-row gap-3">
          {stages.map((stage) => (
            <StagePhotos key={stage} stage={stage} {...props} />
          ))}
        </View>
        {stages.map((stage) => (
          <StageNotes key={stage} stage={stage} {...props} />
        ))}
      </Card>
      {stages.map((stage) => (
        <StageObjection key={stage} stage={stage} {...props} />
      ))}
    </Section>
  );
}
