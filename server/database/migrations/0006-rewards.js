// TO FILL (rewards)
export async function up() {}
