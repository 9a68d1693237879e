// TO FILL (outdoors)
export {};
