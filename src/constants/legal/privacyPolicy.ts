import { LIMITS } from "@domain/limits";
import { FORMER_MEMBER_NAME } from "@domain/members/member";

const PUBLIC_POINT_RANGE = `${LIMITS.publicPointMinDistanceKm * 1000} to ${LIMITS.publicPointMaxDistanceKm * 1000} meters`;

export const PRIVACY_POLICY = {
  effectiveDate: "2027-01-08",
  summary:
    "Other members never see your email, home address or home pin. We show no ads, and we don't sell your data.",
  sections: [
    {
      heading: "What we keep",
      body: "Your email, name, home address and home pin. The tools, photos, loans, messages, reviews, SOS requests and reports that you create. Your saved tools and searches, the members you block, your settings, and a token for each phone that gets your notifications. We use them only to run Overfence and keep it safe.",
    },
    {
      heading: "What every member can see",
      body: `Your name, zip code, join date, rating, reviews and loan counts, and the tools you list with their pickup points and booked dates. Unless you move it, a pickup point is a random spot ${PUBLIC_POINT_RANGE} from your home. We remove location data from every photo.`,
    },
    {
      heading: "What only some members can see",
      body: `A loan, its photos and each chat are shown only to the two people in them. Pickup directions are shown only to a borrower you've approved. An SOS goes to members within ${LIMITS.sosRadiusKm} km, with your name and a rough distance. If you join with an invite code, its owner hears that you joined.`,
    },
    {
      heading: "Your phone",
      body: "With your permission, the app uses your location to find nearby tools and place pins, your camera and photo library for the pictures you choose, and notifications for loans and messages. We keep no history of where you've been. The app stores a copy of your tools, loans and chats on your phone so that they open without a signal, and clears it when you sign out.",
    },
    {
      heading: "Who else handles your data",
      body: "Google Firebase stores accounts and data, and Google Maps draws the maps. Apple and Google deliver notifications, and our mail provider delivers password reset codes. If the app crashes, it sends us a technical report with personal details removed. We look at members' content to follow up on reports, and disclose data when the law requires it.",
    },
    {
      heading: "Deleting your account",
      body: `Deleting your account removes your sign-in, email, address, settings, tools and photos. Past loans, the photos they show and your messages stay in the other person's history, and your reviews stay on their profile, under the name “${FORMER_MEMBER_NAME}”. We keep safety reports, and notifications that others already got can still show your name. Deleted data leaves our backups as they expire.`,
    },
    {
      heading: "Your choices",
      body: "Change your name, home and notifications in Settings, and the app's permissions in your phone's settings. Write to us for a copy of your data or to correct it. Overfence is for adults, and we don't knowingly keep data about anyone under 18.",
    },
  ],
};
