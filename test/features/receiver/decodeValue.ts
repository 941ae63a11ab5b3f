import { decodeMessages } from '../../support/decodeMessages';

/** The value of the single message in `frame`. */
export function decodeValue(frame) {
  const { messages } = decodeMessages(frame);
  expect(messages).toHaveLength(1);
  return messages[0].value;
}
