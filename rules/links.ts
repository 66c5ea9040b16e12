export const LINK_SCHEME = 'dinbaki';
export const HOME_LINK = `${LINK_SCHEME}://home`;

const ITEM_LINK = new RegExp(`^${LINK_SCHEME}://item/([\\w-]+)/?$`);

export const linkToItem = (id: string): string => `${LINK_SCHEME}://item/${id}`;
export const itemIdIn = (link: string): string | undefined => ITEM_LINK.exec(link)?.[1];
