import { capitalize, compact, difference } from "es-toolkit";
import { View } from "react-native";

import {
  getPartyLabel,
  handoffStageSchema,
  type HandoffRecord,
  type HandoffStage,
  type Loan,
} from "@domain/loans/loan";

import { PhotoStrip } from "../photos/PhotoStrip";
import { Banner } from "../ui/Banner";
import { Card } from "../ui/Card";
import { Pill } from "../ui/Pill";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { formatEventTime } from "./formatEventTime";

/** By the number of photos across the card. */
const PHOTO_HEIGHT_CLASSES: Record<number, string> = { 1: "h-56", 2: "h-32", 4: "h-20" };

interface ConditionRecordProps {
  loan: Loan;
  viewerId: string;
}

type StageProps = ConditionRecordProps & { stage: HandoffStage; record: HandoffRecord };

function MissingParts({ parts }: { parts: string[] }) {
  if (parts.length === 0) return null;
  return (
    <Text variant="label" color="danger">
      Missing: {parts.join(", ")}
    </Text>
  );
}

function isStageConfirmed(loan: Loan, stage: HandoffStage): boolean {
  return loan[`${stage}ConfirmedBy`].length === loan.participantIds.length;
}

function StagePhotos({ loan, stage }: StageProps) {
  const urls = loan[`${stage}Photos`];
  const columnCount = (loan.returnRecord ? 2 : 1) * Math.min(urls.length, 2);

  return (
    <View className="flex-1 gap-2">
      {loan.returnRecord && <Text variant="label">{capitalize(stage)}</Text>}
      <PhotoStrip
        urls={urls}
        label={`${capitalize(stage)} photo`}
        photoClassName={`grow basis-2/5 ${PHOTO_HEIGHT_CLASSES[columnCount]}`}
        isFullSize={columnCount === 1 && !isStageConfirmed(loan, stage)}
      />
    </View>
  );
}

function StageDetails({ loan, viewerId, stage, record }: StageProps) {
  const note = loan[`${stage}Note`];
  const author = getPartyLabel(loan, record.recordedBy, viewerId);
  const presentParts = difference(loan.toolParts, record.missingParts);

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Text variant="label" className="grow">
          At {stage}
        </Text>
        {record.hasProblem && <Pill label="Problem" tone="warning" icon="warning-outline" />}
        {isStageConfirmed(loan, stage) ? (
          <Pill label="Confirmed" tone="success" icon="checkmark-done" />
        ) : (
          <Pill label="Unconfirmed" />
        )}
      </View>
      {note !== "" && <Text variant="small">{note}</Text>}
      <MissingParts parts={record.missingParts} />
      {presentParts.length > 0 && (
        <Text variant="small" color="muted">
          Checked: {presentParts.join(", ")}
        </Text>
      )}
      <Text variant="caption" color="muted">
        {author} · {formatEventTime(record.recordedAt, loan.timeZone)}
      </Text>
    </View>
  );
}

/** The other party's replaced record of a handoff, and their objection to its current one. */
function StageStatements({ loan, viewerId, stage, record }: StageProps) {
  const { replacedRecord, objection } = record;
  const statements = compact([
    replacedRecord && { ...replacedRecord, photoLabel: `Earlier ${stage} photo` },
    objection && {
      ...objection,
      hasProblem: true,
      photoLabel: `${capitalize(stage)} problem photo`,
    },
  ]);

  return statements.map((statement) => {
    const { hasProblem, photoUrls, photoLabel } = statement;
    const author = getPartyLabel(loan, statement.authorId, viewerId);
    return (
      <Banner
        key={photoLabel}
        tone={hasProblem ? "warning" : "neutral"}
        icon={hasProblem ? "warning" : "camera"}
        title={`${author} ${hasProblem ? "noted a problem" : "also took photos"} at ${stage}`}
      >
        {statement.note !== "" && <Text variant="small">{statement.note}</Text>}
        <MissingParts parts={statement.missingParts} />
        {photoUrls.length > 0 && <PhotoStrip urls={photoUrls} label={photoLabel} />}
        <Text variant="caption">{formatEventTime(statement.createdAt, loan.timeZone)}</Text>
      </Banner>
    );
  });
}

/** The pickup record beside the return record. Renders nothing before the first photos. */
export function ConditionRecord({ loan, viewerId }: ConditionRecordProps) {
  const stages = handoffStageSchema.options.flatMap((stage) => {
    const record = loan[`${stage}Record`];
    return record ? [{ loan, viewerId, stage, record }] : [];
  });
  if (stages.length === 0) return null;

  return (
    <Section title="Condition">
      <Card>
        <View className="flex-row gap-3">
          {stages.map((props) => (
            <StagePhotos key={props.stage} {...props} />
          ))}
        </View>
        {stages.map((props) => (
          <StageDetails key={props.stage} {...props} />
        ))}
      </Card>
      {stages.map((props) => (
        <StageStatements key={props.stage} {...props} />
      ))}
    </Section>
  );
}
