export const notices = {
  title: 'Уведомления',
  titleWithUnread: 'Уведомления, непрочитанных: {{unreadCount}}',
  new: 'Новое',
  emptyTitle: 'Уведомлений пока нет',
  emptyMessage: 'Здесь появятся назначения, напоминания и изменения в заказах.',
};
