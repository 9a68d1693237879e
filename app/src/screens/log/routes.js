// TO FILL (logging)
export default [];
