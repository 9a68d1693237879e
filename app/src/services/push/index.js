// The PushGateway in use. Another takes its place by offering the same two functions:
//   register(userId)    stores this device's token through POST /push-tokens, and rejects if it can't
//   onMessage(handler)  calls the handler with each { topic, title, body }, and returns a function that stops it
export { localGateway as pushGateway } from './localGateway';
