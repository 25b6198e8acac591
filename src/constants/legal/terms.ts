import { LIMITS } from "@domain/limits";

export const TERMS = {
  effectiveDate: "2027-01-08",
  summary:
    "Lending is free. Take care of what you borrow, bring it back on time, and be a good neighbor.",
  sections: [
    {
      heading: "What Overfence is",
      body: "Overfence helps neighbors find each other's tools and keep a record of each loan. A loan is an agreement between the lender and the borrower. We don't own, inspect, deliver or insure any tool, and we don't check members' identities or backgrounds. By creating an account, you agree to these terms.",
    },
    {
      heading: "Your account",
      body: "You must be at least 18 and live in the United States. Use a name your neighbors can call you and the address where you really live. Keep to one account, and keep your password to yourself. You're responsible for what is done with your account.",
    },
    {
      heading: "Lending",
      body: "List only tools that you own and believe are safe and working. Describe them honestly, including any fault or missing guard. Don't list weapons, recalled products or anything that is illegal to lend. You can decline any request. Never ask for rent, a fee or a deposit.",
    },
    {
      heading: "Borrowing",
      body: `You can borrow once you've listed a tool of your own. A loan lasts up to ${LIMITS.loanMaxDays} days. Use the tool only for what it's made for, don't pass it on, and return it on time, clean and with all its parts. If it's lost or damaged beyond normal wear while you have it, you're responsible for repairing or replacing it.`,
    },
    {
      heading: "Handoffs and disagreements",
      body: "At pickup and at return, you both confirm photos of the tool. That record stays on the loan for both of you. If something goes wrong, note the problem and talk it through with your neighbor. You can report a member to us, but we don't decide disputes or pay for losses.",
    },
    {
      heading: "Safety",
      body: "Tools can cause serious injury. Check a tool before you use it, read its instructions and wear the right protection. If you aren't sure you can use it safely, don't. Neighbor SOS is for everyday help. In an emergency, call 911.",
    },
    {
      heading: "What isn't allowed",
      body: "We have no tolerance for harassment, threats, hate, sexual content, spam, fraud or fake reviews. Don't share another member's address or messages, collect members' data or interfere with the service. You can report or block any member. We may remove content and suspend accounts that break these rules.",
    },
    {
      heading: "What you post",
      body: "Your photos and words stay yours. You give us permission to store them and show them to other members as the app describes. Post only what you have the right to share. A review can't be edited once it's submitted.",
    },
    {
      heading: "Our responsibility",
      body: "Overfence is provided free and as is, without warranties, and may sometimes be unavailable. To the extent the law allows, we aren't liable for injury, loss or damage that comes from a tool, a loan, another member's conduct or your use of the app. Nothing here limits rights that the law doesn't let you give up.",
    },
    {
      heading: "Leaving, and changes to these terms",
      body: "You can delete your account in Settings whenever you have no loan in progress. When these terms change, the date above changes too. Using Overfence after that means you accept the new terms.",
    },
  ],
};
