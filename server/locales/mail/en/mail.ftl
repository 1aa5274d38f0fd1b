sign-in-email =
    .subject = Sign in to Pinproof
    .introduction = Enter this code in the app:
    .link-introduction = Or sign in from the phone that has Pinproof:
    .button = Sign in
    .footer = You can use this email once, within { $minutes } minutes. If you did not ask for it, ignore it and share the code with no one.

invite-email =
    .subject = Join { $organization } on Pinproof
    .introduction = { $sender } invited you to { $organization }. Sign in to the Pinproof app as { $email }, choose to join an organization and enter this code:
    .link-introduction = Or join from the phone that has Pinproof:
    .button = Accept invite
    .footer = The invite lasts { $days } days and works only for { $email }. If you were not expecting it, you can ignore it.

sign-in-page =
    .title = Sign in to Pinproof
    .introduction = Continue in the app to finish signing in.
    .button = Open Pinproof
    .footer = Is Pinproof on another device? Enter the code from the email there.

join-page =
    .title = Join your team on Pinproof
    .introduction = Continue in the app to accept the invite.
    .button = Open Pinproof
    .footer = Nothing happens? Install Pinproof on your phone, sign in and enter the code from the email.
