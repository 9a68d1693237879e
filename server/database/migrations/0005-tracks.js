// TO FILL (outdoors)
export async function up() {}
