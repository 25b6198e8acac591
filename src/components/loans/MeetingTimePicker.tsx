import { range, uniq } from "es-toolkit";
import { useState } from "react";

import {
  formatInTimeZone,
  formatLocalDate,
  getInstant,
  type LocalDate,
} from "@domain/common/dates";

import { Banner } from "../ui/Banner";
import { ChipGroup } from "../ui/ChipGroup";
import { SegmentedControl } from "../ui/SegmentedControl";

const PERIOD_HOURS = { Morning: range(7, 12), Afternoon: range(12, 17), Evening: range(17, 22) };
const SLOT_MINUTES = [0, 30];

interface MeetingTimePickerProps {
  dates: LocalDate[];
  /** Selected at first, if it is among `dates`. */
  preferredDate: LocalDate;
  timeZone: string;
  now: Date;
  value: Date | undefined;
  onChange: (startsAt: Date | undefined) => void;
}

/** Chooses a future half hour on one of `dates`, on the clock of `timeZone`. */
export function MeetingTimePicker({
  dates,
  preferredDate,
  timeZone,
  now,
  value,
  onChange,
}: MeetingTimePickerProps) {
  const [view, setView] = useState({ date: preferredDate, period: "Morning" });

  function listSlots(date: LocalDate) {
    const slots = Object.entries(PERIOD_HOURS).flatMap(([period, hours]) =>
      hours.flatMap((hour) =>
        SLOT_MINUTES.map((minute) => ({
          period,
          startsAt: getInstant(date, timeZone, hour, minute),
        })),
      ),
    );
    return slots.filter(({ startsAt }) => startsAt > now);
  }

  function changeView(changes: Partial<typeof view>) {
    setView({ ...view, ...changes });
    onChange(undefined);
  }

  // Only the first date can be today, whose slots may all have passed.
  const openDates = dates.filter((date, index) => index > 0 || listSlots(date).length > 0);
  const date = openDates.includes(view.date) ? view.date : openDates[0];
  if (!date)
    return <Banner message="There are no times left to suggest. Arrange it in the chat." />;
  const slots = listSlots(date);
  const periods = uniq(slots.map((slot) => slot.period));
  const period = periods.includes(view.period) ? view.period : periods[0];

  return (
    <>
      <ChipGroup
        label="Day"
        options={openDates.map((option) => ({
          value: option,
          label: formatLocalDate(option, "EEE d"),
        }))}
        value={date}
        onChange={(nextDate) => changeView({ date: nextDate })}
      />
      <SegmentedControl
        options={periods.map((option) => ({ value: option, label: option }))}
        value={period}
        onChange={(nextPeriod) => changeView({ period: nextPeriod })}
      />
      <ChipGroup
        label="Time"
        options={slots
          .filter((slot) => slot.period === period)
          .map(({ startsAt }) => ({
            value: startsAt.getTime(),
            label: formatInTimeZone(startsAt, timeZone, "h:mm"),
          }))}
        value={value?.getTime()}
        onChange={(time) => onChange(new Date(time))}
      />
    </>
  );
}
