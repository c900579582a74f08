title: Choosing a position
durationMin: 9
steps:
  - title: One phrase, first fingering
    text: >-
      This phrase rises to E, just beyond first position. One answer is to go to the heel for it.
      The E is easy to find, but you make two long shifts for a single note, and the first falls in
      the middle of a slur, where it will be heard.
    example:
      abc: '("_A:1"!1!B, !2!C) (!4!D "_A:4"!1!E) | "_A:1"!4!D2 (!2!C !1!B,) |'
      key: G
      show: [staff, fingerboard]
      focus: 4
  - title: The same phrase, second fingering
    text: >-
      Now move to third position one note sooner. D, E and D all lie under the hand. Both shifts are
      shorter, and both are hidden by a change of bow. Play the two versions and compare them.
    example:
      abc: '("_A:1"!1!B, !2!C) ("_A:3"!1!D !3!E) | !1!D2 ("_A:1"!2!C !1!B,) |'
      key: G
      show: [staff, fingerboard]
      focus: 3
  - title: Three things to look for
    text: >-
      There is seldom just one right fingering. Find the highest note of the phrase, try each
      position that reaches it, and keep the one that passes most of these tests.
    selfCheck:
      - Several notes in a row lie under my hand.
      - I shift during an open string, a rest or a change of bow.
      - I land on a note that I can check by its ring or by the heel.
  - title: Your choice
    text: Which position holds this whole bar on the A string, with no shift?
    example:
      abc: '("_A:4"!1!E !3!F) !4!G2 |'
      key: G
      description: Bass clef, one sharp. High E, F sharp and G, above the staff.
    question:
      choices: [Upper second, Third, Fourth]
      answer: Fourth
      hint: Put your fourth finger on the highest note, G, and see where the first falls.
      explanation: E, F sharp and G are fingers 1, 3 and 4, with your thumb at the heel.
exercise:
  score: two-paths
  text: >-
    The same E is played by the third finger when it is the top of the phrase, and by the first when
    the tune goes higher. Before you play, work out the reason for each shift.
