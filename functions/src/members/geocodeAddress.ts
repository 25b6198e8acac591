import { omit } from "es-toolkit";

import { DomainError } from "@domain/common/errors";
import type { ZipArea } from "@domain/members/home";

import { findZipRecord, type ZipRecord } from "./zipTable";

const ZIP_LENGTH = 5;
/** A zip, a ZIP+4, or a zip that lost its leading zeros. */
const ZIP_CANDIDATE_PATTERN = /(?<!\d)(\d{3,5})(?: ?\d{4})?(?!\d)/g;
/** The end of the text before a box, unit or road number. */
const NUMBER_LABEL_PATTERN =
  /(?:#|\b(?:box|pmb|apt|apartment|unit|suite|ste|lot|route|county road))$/;
/** The start of the text after a house number: any word but a unit label or the country. */
const STREET_NAME_PATTERN = /^(?!(?:apt|apartment|unit|suite|ste|floor|usa?|u s|united)\b)\w/;

interface ZipCandidate {
  digits: string;
  textBefore: string;
  textAfter: string;
}

/** The numbers in `address` that have the length of a zip code, last first. */
function findZipCandidates(address: string): ZipCandidate[] {
  const text = address
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\./g, "")
    .replace(/[^\p{L}\d#]+/gu, " ");
  return [...text.matchAll(ZIP_CANDIDATE_PATTERN)].reverse().map((match) => ({
    digits: match[1] ?? "",
    textBefore: text.slice(0, match.index).trim(),
    textAfter: text.slice(match.index + match[0].length).trim(),
  }));
}

function isPrecededByTownOrState({ textBefore }: ZipCandidate, record: ZipRecord): boolean {
  return [record.state, record.stateName, record.city].some((name) =>
    ` ${textBefore}`.endsWith(` ${name.toLowerCase()}`),
  );
}

function isInZipPosition({ digits, textBefore, textAfter }: ZipCandidate): boolean {
  return (
    digits.length === ZIP_LENGTH &&
    !NUMBER_LABEL_PATTERN.test(textBefore) &&
    !STREET_NAME_PATTERN.test(textAfter)
  );
}

function rejectAddress(message: string): never {
  throw new DomainError("invalid-argument", message, "homeAddress");
}

/** Resolves the zip code in a free-form US `address`, or throws a `DomainError`. */
export async function geocodeAddress(address: string): Promise<ZipArea> {
  for (const candidate of findZipCandidates(address)) {
    const zip = candidate.digits.padStart(ZIP_LENGTH, "0");
    const record = await findZipRecord(zip);
    if (record && (isInZipPosition(candidate) || isPrecededByTownOrState(candidate, record))) {
      return omit(record, ["stateName"]);
    }
    if (isInZipPosition(candidate)) {
      rejectAddress(`The zip code ${zip} is unknown to us. Check it, or use a nearby one.`);
    }
  }
  rejectAddress("Add your 5-digit zip code to the end of the address.");
}
