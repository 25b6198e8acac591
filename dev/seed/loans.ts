import type { LoanState } from "@domain/loans/loan";

import type { MemberKey } from "./members";
import type { PictureKind } from "./pictures";

type SampleReview = [stars: number, text: string];

export interface SampleLoan {
  tool: PictureKind;
  borrower: MemberKey;
  state: LoanState;
  /** The start and end dates, in days from today. */
  dayOffsets: [start: number, end: number];
  message: string;
  /** Sent in turns, the lender first. */
  chat?: string[];
  reviewOfLender?: SampleReview;
  reviewOfBorrower?: SampleReview;
}

export const LOANS: SampleLoan[] = [
  {
    tool: "drill",
    borrower: "ben",
    state: "closed",
    dayOffsets: [-40, -38],
    message: "Hanging curtain rods in the new place.",
    reviewOfLender: [5, "Both batteries were charged, and Maya lent me the right bits too."],
    reviewOfBorrower: [5, "Back early and cleaner than it left."],
  },
  {
    tool: "miterSaw",
    borrower: "maya",
    state: "closed",
    dayOffsets: [-33, -30],
    message: "Baseboards, at last.",
    reviewOfLender: [5, "Walt gave me a ten-minute lesson that saved me a whole board."],
    reviewOfBorrower: [5, "Careful, on time, and brought cookies."],
  },
  {
    tool: "lawnMower",
    borrower: "rosa",
    state: "closed",
    dayOffsets: [-26, -25],
    message: "Mine is in the shop.",
    reviewOfLender: [5, "Easy pickup and a lovely quiet mower."],
    reviewOfBorrower: [4, "A little grass left in the bag, otherwise perfect."],
  },
  {
    tool: "orbitalSander",
    borrower: "priya",
    state: "closed",
    dayOffsets: [-21, -17],
    message: "Refinishing a thrift-store dresser.",
    reviewOfLender: [5, "The dresser looks new. Thank you, June!"],
    reviewOfBorrower: [4, "Friendly, and kept me posted."],
  },
  {
    tool: "stepLadder",
    borrower: "andre",
    state: "closed",
    dayOffsets: [-14, -13],
    message: "Painting the hallway.",
    reviewOfLender: [4, "Took us two tries to meet up, but the ladder was just right."],
    reviewOfBorrower: [5, "Not a drop of paint on it."],
  },
  {
    tool: "carpetCleaner",
    borrower: "maya",
    state: "returned",
    dayOffsets: [-5, -3],
    message: "The puppy has been busy.",
  },
  {
    tool: "handTruck",
    borrower: "ben",
    state: "active",
    dayOffsets: [-4, -1],
    message: "Moving a washer to the basement.",
  },
  {
    tool: "hedgeTrimmer",
    borrower: "rosa",
    state: "active",
    dayOffsets: [-1, 3],
    message: "The laurel has taken the sidewalk.",
    chat: ["It's on the porch whenever you're ready.", "Got it, thanks! One side done already."],
  },
  {
    tool: "chainsaw",
    borrower: "maya",
    state: "declined",
    dayOffsets: [2, 3],
    message: "A limb came down in the wind.",
  },
  {
    tool: "studFinder",
    borrower: "june",
    state: "cancelled",
    dayOffsets: [1, 1],
    message: "Mounting a TV.",
  },
  {
    tool: "pressureWasher",
    borrower: "maya",
    state: "approved",
    dayOffsets: [1, 3],
    message: "Our patio has turned green.",
    chat: [
      "Happy to lend it! Does tomorrow morning work?",
      "Perfect. Is 9 too early?",
      "9 is great. I'll have it by the side gate.",
    ],
  },
  {
    tool: "drill",
    borrower: "ben",
    state: "requested",
    dayOffsets: [0, 2],
    message: "Me again! Building a planter box this time.",
  },
];
