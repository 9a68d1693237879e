// TO FILL (reflect)
export async function up() {}
