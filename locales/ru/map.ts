export const map = { title: 'Карта', updating: 'обновляется', recenter: 'Вернуть карту на место' };
