// TO FILL (boards)
export default async function liveSocket() {}
