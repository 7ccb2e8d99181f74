export const premium = {
    title: 'Keep what you find',
    subtitle: 'Scanning is always free. Premium adds:',
    features: {
        pinpoint: {
            title: 'Pinpoint',
            description: 'Find the centre of a faint screw.',
        },
        cameraSpots: {
            title: 'Camera spots',
            description: 'Mark finds on a photo of the wall.',
        },
        roomMaps: {
            title: 'Room maps',
            description: 'Every point, measured from a corner.',
        },
        reports: {
            title: 'PDF reports',
            description: 'Ready to hand to a contractor.',
        },
    },
    planGroup: 'Plan',
    loadingPlans: 'Loading plans',
    plans: {
        yearly: {
            name: 'Yearly',
            billing: 'Billed every year',
            price: '{{price}} a year',
            title: 'Premium, yearly',
        },
        monthly: {
            name: 'Monthly',
            billing: 'Billed every month',
            price: '{{price}} a month',
            title: 'Premium, monthly',
        },
        weekly: {
            name: 'Weekly',
            billing: 'Billed every week',
            price: '{{price}} a week',
            title: 'Premium, weekly',
        },
    },
    duration: {
        days_one: '{{count}} day',
        days_other: '{{count}} days',
        months_one: '{{count}} month',
        months_other: '{{count}} months',
    },
    trialOffer: '{{duration}} free',
    startTrial: 'Start free trial',
    subscribe: 'Subscribe',
    restore: 'Restore',
    trialTerms:
        'Free for {{duration}}, then {{price}}. Renews automatically until you cancel in your store account.',
    renewalTerms:
        '{{price}}. Renews automatically until you cancel in your store account.',
    termsLink: 'Terms',
    privacyLink: 'Privacy',
    noMagnetometer:
        'This device has no magnetometer, so it cannot scan. Premium does not change that.',
    plansUnavailable:
        'Prices come from your app store and need an internet connection.',
    messages: {
        unreachable: 'Store unreachable, try again',
        refused:
            'The store refused the request. Check your account and payment method.',
        cancelled: 'Cancelled. You have not been charged.',
        pending:
            'Your payment is waiting for approval. Premium starts as soon as it goes through, even if you leave this screen.',
        suspended:
            'Your subscription is paused or a payment failed. Resume it in your store account.',
        nothingToRestore:
            'This store account has no active subscription to restore.',
        notActivated:
            'The store has not activated the subscription. Check it in your store account, then tap Restore.',
    },
    activated: 'Premium is active',
    alreadyPremium: 'You have Premium',
    done: 'Done',
    manage: 'Manage',
    manageSubscription: 'Manage subscription',
    status: {
        freeTitle: 'Free plan',
        freeDescription: 'Get Pinpoint, room maps and reports',
        lapsedTitle: 'Premium has ended',
        lapsedDescription: 'Renew to add points and export',
        trialUntil: 'Free trial until {{date}}',
        activeUntil: 'Active until {{date}}',
        active: 'Active',
    },
    locked: {
        title: 'This is part of Premium',
        description:
            'Premium adds Pinpoint, camera spots, room maps and PDF reports. Saved rooms stay viewable without it.',
        action: 'See plans',
    },
}
