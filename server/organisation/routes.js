// TO FILL (admin)
export default [];
