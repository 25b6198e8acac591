import { createPublicTextSchema } from "@domain/safety/publicText";
import { reportFormSchema } from "@domain/safety/report";
import { findSlur } from "@domain/safety/slurs";
import { TOOL_CATALOG } from "@domain/tools/catalog";

const splitList = (list) => list.trim().split(/,\s+/);

const TRADE_TERMS = splitList(`
  hoe, stud finder, ball cock, bastard file, stopcock, petcock, pipe nipple, butt joint, prick punch,
  spade, spud bar, jigger, rigger, digger, snigger, niggling rattle, dykes, 8 in. dyke pliers, dikes,
  log chinking, fills chinks, a chink in the blade, Perma-Chink, tranny jack, flame retardant,
  vapor retarder, retards rust, advance/retard timing light, spic and span, Spic-N-Span, spigot,
  spice grinder, FAG bearing puller, fagot, coon trap, raccoon, cocoon, Japanese pull saw, kraut cutter,
  nut cracker, gobbledygook, homogenizer, damp or wet back wall, rag head for the mop, taladro negro,
  master/slave cylinder, male-to-female adapter, Hooker headers, F46 filter, 600KS, 5 pics, 5pics, 5pic
`);

const PERSONAL_NAMES = splitList(`
  Dick Van Dyke, Greg Dyke, Sonny Dykes, Dykstra, Carrie Coon, Chris Coons, Cooney, Kike Hernández,
  Lee Dong-gook, Gookin, Paki, Fagan, Fagg, Fagerström, Spicer, Spickard, Nigel, Nigam, Niger, Nigro,
  Niggemann, Vinny Del Negro, Montenegro, Chinkin, Chin Kim, Mei Ching Chong, Tran Ny, Tranter, Beane,
  Abo, Abeed, Gay, Gaylord, Hancock, Cockburn, Cummings, Butts, Hooker, Lipshitz, Dikshit, Wang,
  Phuc Bich, Porntip, Kuntz, Sexton, Titus, Weiner, Homola, Wopat, Hwang Injun
`);

describe("findSlur", () => {
  it("accepts every name, alias and description of the tool catalog", () => {
    const texts = TOOL_CATALOG.flatMap((entry) => [
      entry.name,
      entry.description,
      ...entry.aliases,
    ]);
    expect(texts.filter(findSlur)).toEqual([]);
  });

  it("accepts trade terms and model numbers", () => {
    expect(TRADE_TERMS.filter(findSlur)).toEqual([]);
  });

  it("accepts personal names, alone and in a review", () => {
    const texts = PERSONAL_NAMES.flatMap((name) => [name, `Thank you ${name}!`]);
    expect(texts.filter(findSlur)).toEqual([]);
  });

  it("accepts profanity that is no slur", () => {
    expect(findSlur("This damn saw kicks ass")).toBeUndefined();
  });

  it.each([
    ["in a sentence", "No wetbacks please", "wetbacks"],
    ["in capitals", "FAGGOT", "FAGGOT"],
    ["before an exclamation mark", "retard!!", "retard"],
    ["in parentheses", "drill (tranny)", "tranny"],
    ["after a slash", "drill/raghead", "raghead"],
    ["between underscores", "my_chink_saw", "chink"],
    ["with a hyphen", "porch-monkey", "porch-monkey"],
    ["with digits for letters", "n1gg3r", "n1gg3r"],
    ["with symbols for letters", "$p!c", "$p!c"],
    ["with a Cyrillic letter", "f\u0430ggot", "f\u0430ggot"],
    ["with repeated letters", "faaaggggot", "faaaggggot"],
    ["after an emoji", "🔨 beaner", "beaner"],
    ["that is also a name, in an insult", "She’s a dyke", "She’s a dyke"],
  ])("finds a slur %s", (_description, text, expected) => {
    expect(findSlur(text)).toBe(expected);
  });
});

describe("createPublicTextSchema", () => {
  const schema = createPublicTextSchema({ maxLength: 40 });

  it("names the rejected word", () => {
    expect(schema.safeParse("Saw for a retard").error.issues[0].message).toBe(
      "“retard” can be read as a slur. Please use other words.",
    );
  });

  it("rejects a slur that a zero-width space splits", () => {
    expect(schema.safeParse("wet\u200Bback").success).toBe(false);
  });
});

describe("reportFormSchema", () => {
  it('requires details for "Something else"', () => {
    const { error } = reportFormSchema.safeParse({ category: "Something else", details: " " });
    expect(error.issues).toMatchObject([{ path: ["details"], message: "Tell us what happened." }]);
  });
});
