// Only a browser can run the app twice at once: see the web twin.
export async function claimStorage() {}
