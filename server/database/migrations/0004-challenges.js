// TO FILL (boards)
export async function up() {}
