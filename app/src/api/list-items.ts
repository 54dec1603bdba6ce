import type { Http } from './http';

const paths = { labels: '/labels', quickReplies: '/quick-replies' };
export type EditableList = keyof typeof paths;

export function postListItem(http: Http, list: EditableList, fields: object): Promise<unknown> {
  return http.post(paths[list], fields);
}

export function patchListItem(http: Http, list: EditableList, id: string, fields: object): Promise<unknown> {
  return http.patch(`${paths[list]}/${id}`, fields);
}

export function deleteListItem(http: Http, list: EditableList, id: string): Promise<unknown> {
  return http.delete(`${paths[list]}/${id}`);
}
