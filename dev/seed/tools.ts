import type { ToolCategory, ToolCondition } from "@domain/tools/tool";

import type { MemberKey } from "./members";
import type { PictureKind } from "./pictures";

interface SampleTool {
  owner: MemberKey;
  name: string;
  category: ToolCategory;
  description: string;
  condition?: ToolCondition;
  parts?: string[];
}

export const TOOLS: Record<PictureKind, SampleTool> = {
  drill: {
    owner: "maya",
    name: "Cordless Drill",
    category: "power",
    description:
      "18 V, with a keyless chuck. Good for shelves, flat-pack furniture and pilot holes.",
    parts: ["Battery", "Charger", "Bit set"],
  },
  stepLadder: {
    owner: "maya",
    name: "6 ft Step Ladder",
    category: "ladder",
    description: "Light enough to carry with one hand. Reaches a 10 ft ceiling.",
  },
  hedgeTrimmer: {
    owner: "maya",
    name: "Hedge Trimmer",
    category: "garden",
    description: "22 in blade, sharpened this spring. Please wipe the sap off afterward.",
    parts: ["Blade cover"],
  },
  studFinder: {
    owner: "maya",
    name: "Stud Finder",
    category: "other",
    description: "Finds studs and live wires behind drywall. Less sure on lath and plaster.",
    condition: "new",
  },
  pressureWasher: {
    owner: "ben",
    name: "Pressure Washer",
    category: "cleaning",
    description: "2,000 psi electric. Takes moss off a patio in an afternoon. Bring your own hose.",
    parts: ["Wand", "Three nozzles"],
  },
  circularSaw: {
    owner: "ben",
    name: "Circular Saw",
    category: "power",
    description: "7¼ in, corded, with a fresh framing blade.",
  },
  wheelbarrow: {
    owner: "ben",
    name: "Wheelbarrow",
    category: "garden",
    description: "Has hauled a lot of mulch and looks it, but the tire never goes flat.",
    condition: "worn",
  },
  socketSet: {
    owner: "ben",
    name: '3/8" Socket Set',
    category: "hand",
    description: "Metric and SAE. The 10 mm is still in there, and I'd like to keep it that way.",
  },
  lawnMower: {
    owner: "priya",
    name: "Electric Lawn Mower",
    category: "garden",
    description: "Quiet, and does a city lot on one charge. The handle folds to fit a hatchback.",
    condition: "new",
    parts: ["Battery", "Grass bag"],
  },
  jigsaw: {
    owner: "priya",
    name: "Jigsaw",
    category: "power",
    description: "Variable speed, with spare blades for wood and metal.",
  },
  carpetCleaner: {
    owner: "priya",
    name: "Carpet Cleaner",
    category: "cleaning",
    description: "Survived two kids and a beagle. Has a hand tool for stairs and sofas.",
  },
  level: {
    owner: "priya",
    name: "4 ft Level",
    category: "hand",
    description: "For cabinets, fence posts and gallery walls.",
  },
  miterSaw: {
    owner: "walt",
    name: "10 in Miter Saw",
    category: "power",
    description: "Cuts trim dead square. I'm glad to show you how it works.",
  },
  extensionLadder: {
    owner: "walt",
    name: "24 ft Extension Ladder",
    category: "ladder",
    description: "Reaches second-story gutters. You'll want a roof rack or a friend.",
  },
  pipeWrench: {
    owner: "walt",
    name: "Pipe Wrench",
    category: "hand",
    description: "18 in, and older than most of the pipes on this street.",
    condition: "worn",
  },
  clamps: {
    owner: "walt",
    name: "Bar Clamps",
    category: "hand",
    description: "Nobody owns enough clamps. Borrow mine.",
  },
  handSaw: {
    owner: "walt",
    name: "Hand Saw",
    category: "hand",
    description: "A crosscut saw for when the neighbors are sleeping.",
    condition: "worn",
  },
  orbitalSander: {
    owner: "june",
    name: "Orbital Sander",
    category: "power",
    description: "5 in, with a dust bag. I'll throw in a few discs.",
    parts: ["Dust bag"],
  },
  shopVacuum: {
    owner: "june",
    name: "Wet/Dry Shop Vacuum",
    category: "cleaning",
    description: "12 gallons. Handles sawdust and flooded basements alike.",
  },
  hammer: {
    owner: "june",
    name: "Claw Hammer",
    category: "hand",
    description: "16 oz, with a smooth face.",
  },
  impactDriver: {
    owner: "andre",
    name: "Impact Driver",
    category: "power",
    description: "Sinks deck screws without stripping them.",
    condition: "new",
    parts: ["Battery", "Charger"],
  },
  floorJack: {
    owner: "andre",
    name: "Floor Jack",
    category: "automotive",
    description: "Lifts 3 tons. Always use it with the stands.",
    parts: ["Two jack stands"],
  },
  jumperCables: {
    owner: "andre",
    name: "Jumper Cables",
    category: "automotive",
    description: "20 ft, so they reach from the car behind.",
  },
  leafBlower: {
    owner: "rosa",
    name: "Leaf Blower",
    category: "garden",
    description: "Cordless, and about 25 minutes on a charge.",
  },
  stringTrimmer: {
    owner: "rosa",
    name: "String Trimmer",
    category: "garden",
    description: "For edges and the strip along the curb. Comes with a full spool.",
  },
  shovel: {
    owner: "rosa",
    name: "Digging Shovel",
    category: "garden",
    description: "Round point and a sharp edge. Has planted eleven trees so far.",
    condition: "worn",
  },
  handTruck: {
    owner: "rosa",
    name: "Hand Truck",
    category: "other",
    description: "Takes 600 lb, with air tires for stairs.",
  },
  chainsaw: {
    owner: "theo",
    name: "Chainsaw",
    category: "garden",
    description: "16 in bar. For people who have used one before, please.",
    parts: ["Bar cover", "Helmet"],
  },
  reciprocatingSaw: {
    owner: "theo",
    name: "Reciprocating Saw",
    category: "power",
    description: "Goes through roots, nails and old fence posts.",
  },
  angleGrinder: {
    owner: "theo",
    name: "Angle Grinder",
    category: "power",
    description: "4½ in, with cutting and grinding wheels. Wear eye protection.",
  },
};
