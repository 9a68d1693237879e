// TO FILL (tooling)
export default async function site() {}
