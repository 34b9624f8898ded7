// Phones need none of what dragSupport.web.js does for the draggable list.

export const LIST_STYLE = { flex: 1 };
export const HANDLE_STYLE = {};

const ROW_KEYS = { keyExtractor: (segment) => segment.id };

export const useRowKeys = () => ROW_KEYS;
