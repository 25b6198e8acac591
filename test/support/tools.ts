import { uploadPhoto } from "./photos";

/** Valid input of `saveTool`, with a photo that `owner` uploaded. */
export async function createToolInput(server, owner, overrides = {}) {
  return {
    name: "Cordless Drill",
    category: "power",
    description: "18 V, with two speeds.",
    condition: "good",
    photoUrls: overrides.photoUrls ?? [await uploadPhoto(server, owner)],
    ...overrides,
  };
}

export async function createTool(server, owner, overrides = {}) {
  const input = await createToolInput(server, owner, overrides);
  const { toolId } = await server.runCommand(owner, "saveTool", input);
  return { id: toolId, ...input };
}
