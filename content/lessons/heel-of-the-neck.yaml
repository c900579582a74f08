title: The heel of the neck
durationMin: 8
steps:
  - title: A landmark you can feel
    text: >-
      Without the bow, slide your hand along the neck toward the bridge until your thumb settles
      into the curve where the neck joins the body. That curve is the heel. Your hand is now in
      fourth position.
    illustration: neckHeel
    selfCheck:
      - My thumb rests in the curve without pressing.
      - My forearm is clear of the cello’s shoulder.
  - title: Find high E
    text: >-
      With your thumb at the heel, your first finger falls on or very near E on the A string. It is
      written on the second ledger line, and the “4th” below names the position. Necks differ a
      little, so notice exactly how E feels on yours.
    teaches: [position:4th, note:E4]
    example:
      abc: '!0!A,2 "_A:4"!1!E2 |'
      show: [staff, fingerboard]
      focus: 2
  - title: Four fingers, closer together
    text: >-
      The fingers are still a half step apart, giving E, F, F sharp and G. But half steps shrink as
      the string gets shorter, so draw your fingers a little closer than in first position.
    teaches: [note:F4, note:F#4, note:G4]
    example:
      abc: '"_A:4"!1!E !2!F !3!^F !4!G |'
      show: [staff, fingerboard]
      focus: 4
  - title: Count the ledger lines
    text: The first ledger line above the staff is middle C. Name the note on the third.
    example:
      abc: '"_A:4"!4!G4 |'
      description: Bass clef. A note on the third ledger line above the staff.
    question:
      choices: [E, F, G, A]
      answer: G
      hint: Each line skips a letter, so the second is E.
      explanation: The ledger lines are C, E and G. This G is your fourth finger.
exercise:
  score: from-the-balcony
  text: >-
    Find the heel before the count-in and stay there for the whole piece. The only low notes are
    open strings, so your hand has no reason to leave.
