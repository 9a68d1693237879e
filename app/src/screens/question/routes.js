// TO FILL (reflect)
export default [];
