import { geocodeAddress } from "@functions/members/geocodeAddress";
import { findNearestZip } from "@functions/members/zipTable";

describe("geocodeAddress", () => {
  it("returns the zip, town, state and center", async () => {
    expect(await geocodeAddress("12 Alder St, Portland, OR 97202")).toEqual({
      zip: "97202",
      city: "Portland",
      state: "OR",
      lat: 45.484,
      lng: -122.6365,
    });
  });

  it.each([
    ["  12 alder st  portland or 97202 ", "97202"],
    ["10025 Alder Ave, Brooklyn, NY 11209", "11209"],
    ["12 Alder St, Austin, TX 78704-1234", "78704"],
    ["12 Alder St, Austin, TX 787041234", "78704"],
    ["787041234", "78704"],
    ["12 Alder St, Durham, North Carolina, 27701, United States", "27701"],
    ["PO Box 12000, Vallejo CA 94590.", "94590"],
    ["12 Alder St, Englewood, NJ 7631", "07631"],
    ["12 Alder St, Englewood, N.J. 7631-1234", "07631"],
    ["12 Alder St, Englewood, New Jersey 7631", "07631"],
    ["12 Alder St, Chicago IL60647 Apt 2", "60647"],
    ["12 Alder St, Chicago IL 60647, Unit 10025", "60647"],
    ["12 Alder St, Portland OR 97202 (the blue house)", "97202"],
    ["12 Alder St Apt 204, 97202", "97202"],
    ["12 Alder Road 97202", "97202"],
    ["Calle Aliso 12, San Juan, PR 00907", "00907"],
    ["12 Marine Dr, Tamuning, GU 96913", "96913"],
    ["97202", "97202"],
    ["97202, U.S.A.", "97202"],
    ["９７２０２", "97202"],
  ])("reads %p as %s", async (address, expectedZip) => {
    expect((await geocodeAddress(address)).zip).toBe(expectedZip);
  });

  it.each([
    "10025 Alder Ave",
    "10025 Alder Ave, New York, NY",
    "Apt 2, 10025 Alder Ave",
    "10025 5th Ave",
    "P.O. Box 10025",
    "12 Alder St #10025",
    "12 Alder Ct 7631",
    "12 Alder St, Portland, OR 9720",
    "12 Alder St, Portland, OR 972022",
  ])("asks for the zip of %p", async (address) => {
    await expect(geocodeAddress(address)).rejects.toMatchObject({
      field: "homeAddress",
      message: expect.stringContaining("Add your 5-digit zip code"),
    });
  });

  it.each(["12 Alder St, Portland, OR 00000", "PSC 12, APO AE 09001"])(
    "reports the zip of %p as unknown",
    async (address) => {
      await expect(geocodeAddress(address)).rejects.toThrow(/zip code \d{5} is unknown/);
    },
  );
});

describe("findNearestZip", () => {
  it.each([
    [{ lat: 45.48, lng: -122.64 }, "97202"],
    [{ lat: 18.452, lng: -66.087 }, "00907"],
  ])("maps %j to %s", async (point, expectedZip) => {
    expect(await findNearestZip(point)).toBe(expectedZip);
  });
});
