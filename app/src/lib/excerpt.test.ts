import { excerpt } from './excerpt';

test.each([
  ['The lamp arrived', 'lamp', 'The lamp arrived'],
  ['Good morning,\nI wrote last week about the Crème sofa', 'creme sofa', '…about the Crème sofa'],
  [`${'你好'.repeat(20)}我家在上海东边`, '上海', '…好你好你好你好你好我家在上海东边'],
  ['Nothing alike', 'sofa', 'Nothing alike'],
])('%s, searched for %s', (body, query, shown) => expect(excerpt(body, query)).toBe(shown));
