export const subscription = {
  title: 'Subscription',
  premium: 'Sukun Premium',
  paywallTitle: 'Sukun\nPremium',
  welcome: 'Welcome to Sukun Premium',
  included: 'Included in Premium',
  benefits: {
    focus: {
      title: 'Prayer Focus',
      message: 'Quiet distracting apps around each prayer',
    },
    travel: {
      title: 'Travel',
      message: 'Mosques on the road, prayers in the air',
    },
    reading: {
      title: 'Quran reading blocks',
      message: 'Time set aside through Ramadan',
    },
    insights: {title: 'Insights', message: 'See the patterns in your prayers'},
  },
  alwaysFree: 'Prayer times, logging, Qibla and fasts are always free.',
  planPicker: 'Plan',
  plans: {
    yearly: {
      name: 'Yearly',
      title: 'Yearly plan',
      billing: 'Billed each year',
      subscribe: 'Subscribe for {{price}} a year',
    },
    monthly: {
      name: 'Monthly',
      title: 'Monthly plan',
      billing: 'Billed each month',
      subscribe: 'Subscribe for {{price}} a month',
    },
  },
  monthlyPrice: '{{price}} a month',
  loadingPrices: 'Loading prices',
  restore: 'Restore',
  restorePurchases: 'Restore purchases',
  terms: 'Terms',
  privacy: 'Privacy',
  checkNow: 'Check now',
  seePlans: 'See plans',
  statuses: {
    free: 'Free',
    active: 'Active',
    unverified: 'Confirming',
    stale: 'Not confirmed',
    lapsed: 'Inactive',
  },
  paidUntil: 'Paid until {{date}}',
  renewalDue: 'Renewal was due {{date}}',
  endedOn: 'Ended {{date}}',
  recordsKept: 'Your records and settings are all still here.',
  ios: {
    renewal: 'Renews automatically. Cancel any time in the App Store.',
    manage: 'Manage in the App Store',
    planChange:
      'Change your plan or cancel there. If you cancel, Premium lasts until the end of the period you paid for.',
  },
  android: {
    renewal: 'Renews automatically. Cancel any time in Google Play.',
    manage: 'Manage in Google Play',
    planChange:
      'If you cancel there, Premium lasts until the end of the period you paid for. You can then choose another plan.',
  },
  notices: {
    verified: {
      title: 'Subscription restored',
      message: 'Premium is active on this phone.',
    },
    cancelled: {
      title: 'Purchase cancelled',
      message: "You haven't been charged.",
    },
    pending: {
      title: 'Waiting for your payment',
      message: 'Premium opens as soon as it is approved.',
    },
    unverified: {
      title: 'Payment received',
      message:
        "We couldn't confirm it yet and will keep trying. You won't need to pay again.",
    },
    stale: {
      title: 'Premium needs a connection',
      message:
        "We haven't been able to confirm your subscription for a week. Premium returns as soon as we can.",
    },
    checkUnavailable: {
      title: "Couldn't check your subscription",
      message: 'Check your connection and try again.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'This store account has no active subscription.',
    },
    storeUnavailable: {
      title: "Couldn't reach the store",
      message:
        'Check your connection, and that this phone is signed in to the store and allows purchases.',
    },
    failed: {
      title: "The purchase didn't go through",
      message: 'Check your connection and payment method.',
    },
    rejected: {
      title: 'No active subscription found',
      message: 'If you have just paid, restore your purchase in a few minutes.',
    },
    restoreFailed: {
      title: "Couldn't restore your purchases",
      message: 'Check your connection and try again.',
    },
  },
};
