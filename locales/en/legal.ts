export const legal = {
  operator: 'Service operator',
  privacy: {
    title: 'Privacy',
    summary:
      'Kareta keeps only what it needs to send a car and settle the fare. The app has no advertising and no third-party analytics.',
    sections: {
      account: {
        title: 'Your account',
        body: 'Your phone number, name, language, the time you consented to data processing, and your favourite places. SMS codes and session keys are stored only as hashes. To limit how many codes are sent, we briefly keep request counters by phone number and IP address.',
      },
      orders: {
        title: 'Orders',
        body: 'Addresses and route, time, class, wishes, note, flight or train number, fare and change history. Also your chat with the driver, notices, feedback, regular routes and rental requests.',
      },
      others: {
        title: 'Other people’s details',
        body: 'When you order for someone else, we keep the name and phone you give for the rider, recipient or meeting adult, and children’s names and ages. Give them only with the consent of those people or their parents.',
      },
      location: {
        title: 'Location',
        body: 'With your permission, the app finds where you are and sends the coordinates to the server to look up the nearest address. Only the points of orders and favourite places are saved. For a driver we keep the latest position on a shift or trip, with no movement history.',
      },
      payment: {
        title: 'Payment',
        body: 'The payment method, the last four digits of a card and your company link. We never ask for a full card number, expiry date or security code.',
      },
      access: {
        title: 'Who sees your data',
        body: 'Dispatchers see orders, chats and feedback. A driver sees the details of their own trip and loses access an hour after it ends. A company gets a statement of business trips only. Anyone you give a trip link to can follow that trip. The SMS carrier receives the number and the message text, and the map provider receives requests for the area on screen.',
      },
      device: {
        title: 'On your device',
        body: 'The session key, drafts, unsent messages, and a copy of your trips, chats, favourites and payment methods for offline use. Signing out removes them.',
      },
      deletion: {
        title: 'Deletion',
        body: 'We keep your data while the account exists. You can delete it, and so withdraw consent, from Profile. Trips stay in our accounts without your name, phone, addresses, messages or comments: the date, class, district to about 10 km, distance, services, fare, cost centre and stars.',
      },
    },
  },
  terms: {
    title: 'Terms of service',
    summary:
      'Kareta takes orders for chauffeured cars and deliveries in Moscow and its region. By placing an order, you accept these terms.',
    sections: {
      ordering: {
        title: 'Ordering',
        body: 'An immediate order must start and end in Moscow or its region. A pre-order can go anywhere, and is accepted from 30 minutes to 90 days ahead. All times are Moscow time.',
      },
      approval: {
        title: 'Dispatcher approval',
        body: 'A dispatcher approves trips outside the region, orders of more than five cars, and orders with a preferred driver or help for an elderly passenger.',
      },
      price: {
        title: 'Price',
        body: 'The price follows the tariff at the time of booking, or is approved by a dispatcher. Waiting beyond the free time is added to it. A dispatcher adds tolls, parking and discounts as separate lines. The receipt in the app is not a fiscal receipt.',
      },
      payment: {
        title: 'Payment',
        body: 'Pay the driver in cash, pay by card on the terminal when the trip ends, or bill your company while its account is active and within its monthly limit.',
      },
      changes: {
        title: 'Changes and cancellation',
        body: 'You can change wishes until the car arrives, and the price is recalculated. You can cancel free of charge until the trip starts.',
      },
      children: {
        title: 'Children',
        body: 'Choose a seat category for each child. A nanny escort is ordered together with a child seat. At the end of the trip, the nanny hands the child to the meeting adult.',
      },
      requests: {
        title: 'Routes and rentals',
        body: 'A regular route starts once a dispatcher has approved it. A rental request is not a contract: you agree the price and terms separately.',
      },
      feedback: {
        title: 'Feedback',
        body: 'You can rate a finished trip once, and change the rating for 24 hours. These ratings make up the driver’s rating.',
      },
    },
  },
};
