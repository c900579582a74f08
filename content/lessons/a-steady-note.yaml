title: Holding a note steady
durationMin: 7
steps:
  - title: In tune from end to end
    text: >-
      Intonation means playing in tune. Until now, Endpin has judged each note by its typical pitch.
      In this unit a note must also stay within 10 cents for at least 70% of its length. Timing does
      not count toward your score.
    example:
      abc: 'E,4 |'
      key: D
      show: [staff, fingerboard]
      focus: 1
  - title: Begin with the bow
    text: >-
      A wandering note is not always the left hand’s fault. Draw a slow bow on the open D and listen
      for a sound like a ruled line, with no bulge in the middle and no fading at the tip.
    bow: { string: D, direction: both, speed: slow }
    hasTunerLink: true
  - title: Then a quiet hand
    text: >-
      Now add fingers. Hang the arm’s weight on them and leave them alone. A squeezing hand tires
      within a few beats, and as it tires the fingertip rolls and the pitch drifts.
    example:
      abc: 'F,4 | E,4 |'
      key: D
    selfCheck:
      - I keep breathing all through the note.
      - My thumb is as loose on beat 4 as it was on beat 1.
exercise:
  score: still-water
  text: >-
    Eight notes, one whole bow each. A note that is right on average but wanders turns amber, and
    the summary will say that it wavered.
