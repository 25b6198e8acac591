import { TEST_EMAIL_DOMAIN } from "../testLogins";

/** Made-up people at made-up addresses in three zip codes of Portland, Oregon. */
export const MEMBERS = {
  maya: { displayName: "Maya Okafor", zip: "97202", home: { lat: 45.4952, lng: -122.6321 } },
  ben: { displayName: "Ben Castillo", zip: "97202", home: { lat: 45.4911, lng: -122.6389 } },
  priya: { displayName: "Priya Raman", zip: "97202", home: { lat: 45.4996, lng: -122.6248 } },
  walt: { displayName: "Walt Lindqvist", zip: "97202", home: { lat: 45.4838, lng: -122.6283 } },
  june: { displayName: "June Takeda", zip: "97214", home: { lat: 45.5098, lng: -122.6402 } },
  andre: { displayName: "André Baptiste", zip: "97214", home: { lat: 45.5141, lng: -122.6291 } },
  rosa: { displayName: "Rosa Delgado", zip: "97206", home: { lat: 45.4903, lng: -122.6072 } },
  theo: { displayName: "Theo Brandt", zip: "97206", home: { lat: 45.4811, lng: -122.5921 } },
};

export type MemberKey = keyof typeof MEMBERS;

export const MEMBER_KEYS = Object.keys(MEMBERS) as MemberKey[];

export function getEmail(memberKey: MemberKey): string {
  return `${memberKey}@${TEST_EMAIL_DOMAIN}`;
}
